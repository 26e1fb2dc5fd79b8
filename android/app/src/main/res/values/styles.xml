<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page_background</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- Shown until MainActivity is created. Android 12 and later draw the app icon themselves. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/page_background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page_background</item>
    </style>

</resources>
