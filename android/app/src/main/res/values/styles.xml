<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/brand</item>
        <!-- Tints the date dialog, text cursors and selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>

        <!-- Android 12 and later show the system splash screen until the window is drawn. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
        <!-- Every version shows the window background until React Native draws its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>

        <!-- The bar colors apply during launch; React Native then enables edge-to-edge. -->
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:navigationBarColor">@color/brand</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

</resources>
