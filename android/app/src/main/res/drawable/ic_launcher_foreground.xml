<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="16">
        <path
            android:fillColor="#FBBF24"
            android:pathData="M20 56V32a16 16 0 0 1 32 0v24"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20 56V32c0-7 7-11 19-9v38z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path android:fillColor="#1E40AF" android:pathData="M31.8 42a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0z" />
    </group>
</vector>
