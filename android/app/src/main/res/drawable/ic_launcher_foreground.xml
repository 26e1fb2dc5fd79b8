<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M47,62 L39.5,80 M54,65 L54,83 M61,62 L68.5,80"
        android:strokeColor="#C8BBFF"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M54,34 L81,48.5 L54,63 L27,48.5 Z"
        android:fillColor="#FFFFFF"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="3.5"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M37,48.5 C42,44.5 46,47 49.5,50 C53,53 58,55.5 63,53.5"
        android:strokeColor="#B3A1FF"
        android:strokeWidth="2"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M59,48.5 C55.5,44 51.5,40.5 51.5,35.5 A7.5,7.5 0 0 1 66.5,35.5 C66.5,40.5 62.5,44 59,48.5 Z"
        android:fillColor="#F4BD50" />
    <path
        android:pathData="M56.2,35.5 A2.8,2.8 0 0 1 61.8,35.5 A2.8,2.8 0 0 1 56.2,35.5 Z"
        android:fillColor="#4A30B8" />
</vector>
