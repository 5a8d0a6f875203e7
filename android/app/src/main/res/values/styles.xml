<resources>

    <!-- Always light: in dark mode the system would put light text on the app's light fields. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowBackground">@color/header</item>
        <item name="android:windowLightStatusBar">false</item>
        <item name="colorAccent">@color/action</item>
    </style>

</resources>
