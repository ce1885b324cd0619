<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_green" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- Themed icons use only the alpha channel, so the foreground serves for both layers. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
