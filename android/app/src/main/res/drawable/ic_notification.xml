<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="26"
    android:viewportHeight="26">
    <group android:translateX="-7" android:translateY="-7">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22.5,9.5L12.5,22H19L17.5,30.5L27.5,18H21Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
