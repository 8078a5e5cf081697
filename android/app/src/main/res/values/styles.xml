<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 on, the launch screen is the launcher icon on windowBackground. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/launch_background</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:windowBackground">@color/launch_background</item>
    </style>
</resources>
