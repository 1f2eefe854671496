<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="19">
        <path android:fillColor="#FBBF24" android:pathData="M23,38V22a9,9 0 0 1 18,0v16z" />
        <path android:fillColor="#FFFFFF" android:pathData="M20.25,41h23.5a2.25,2.25 0 0 1 0,4.5h-23.5a2.25,2.25 0 0 1 0,-4.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M14.25,48.5h35.5a2.25,2.25 0 0 1 0,4.5h-35.5a2.25,2.25 0 0 1 0,-4.5z" />
    </group>
</vector>
