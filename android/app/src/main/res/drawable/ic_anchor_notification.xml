<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon of the anchor watch. JavaScript looks it up by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2.5 a2.25,2.25 0 1,0 0,4.5 a2.25,2.25 0 1,0 0,-4.5 M12,7 V21.5 M8.5,10.5 H15.5 M6.5,14.5 L4,13.5 a8,8 0 0,0 16,0 L17.5,14.5"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
