<resources>
    <string name="app_name">PaintMix</string>
</resources>
