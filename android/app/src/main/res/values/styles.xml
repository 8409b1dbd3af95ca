<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Colors the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>

</resources>
