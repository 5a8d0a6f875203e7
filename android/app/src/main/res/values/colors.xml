<resources>
    <color name="action">#0b4a8f</color>
    <color name="page">#f2f5f7</color>
</resources>
