<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground>
        <inset android:drawable="@drawable/logo" android:inset="27%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/logo" android:inset="27%" />
    </monochrome>
</adaptive-icon>
