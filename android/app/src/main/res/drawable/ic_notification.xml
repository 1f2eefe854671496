<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-9">
        <path android:fillColor="#FFFFFF" android:pathData="M23,38V22a9,9 0 0 1 18,0v16z" />
        <path android:fillColor="#FFFFFF" android:pathData="M20.25,41h23.5a2.25,2.25 0 0 1 0,4.5h-23.5a2.25,2.25 0 0 1 0,-4.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M14.25,48.5h35.5a2.25,2.25 0 0 1 0,4.5h-35.5a2.25,2.25 0 0 1 0,-4.5z" />
    </group>
</vector>
