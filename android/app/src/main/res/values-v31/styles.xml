<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From API 31, the system draws the launcher icon over this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
