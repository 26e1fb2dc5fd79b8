<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#8B6CFF" android:endColor="#4A30B8" />
</shape>
