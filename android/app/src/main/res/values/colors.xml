<resources>
    <color name="action">#0b4a8f</color>
    <color name="header">#0c2d50</color>
</resources>
