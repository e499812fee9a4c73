<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="7" android:translateY="7">
        <path
            android:fillColor="@color/accent"
            android:pathData="M22.5,9.5L12.5,22H19L17.5,30.5L27.5,18H21Z"
            android:strokeColor="@color/accent"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
