<resources>
    <string name="app_name">Paint Mix</string>
</resources>
