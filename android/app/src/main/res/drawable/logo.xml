<!-- assets/logo.svg in white, for the app icon and the notice. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M13.6 53.4A26 26 0 1 1 54.5 22M57.9 32.7v0.01M56.4 43.9v0.01M50.4 53.4v0.01"
        android:strokeColor="#ffffff"
        android:strokeWidth="6.5"
        android:strokeLineCap="round" />
    <path
        android:pathData="M35.5 20.5 22.5 39h8.2l-2.2 13.5L41.5 34h-8.2z"
        android:fillColor="#ffffff"
        android:strokeColor="#ffffff"
        android:strokeWidth="2.5"
        android:strokeLineJoin="round" />
</vector>
