<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-9" android:translateY="-11">
        <path
            android:pathData="M20 56V32a16 16 0 0 1 32 0v24"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M20 57V32c0-7 7-11 19-9v38zM31.2 42a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0z" />
    </group>
</vector>
