<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="31.6"
        android:translateY="29.6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30 4.5a4.5 4.5 0 0 1 4 0l24.5 12.3a4.5 4.5 0 0 1 2.5 4V57a3 3 0 0 1-3 3h-3a3 3 0 0 1-3-3V24L32 14 12 24v33a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V20.8a4.5 4.5 0 0 1 2.5-4zM30.5 25.6a3 3 0 0 1 3 0l12.4 7.1a3 3 0 0 1 1.5 2.6v14.6a3 3 0 0 1-1.5 2.6l-12.4 7.1a3 3 0 0 1-3 0l-12.4-7.1a3 3 0 0 1-1.5-2.6V35.3a3 3 0 0 1 1.5-2.6zM32 35.6a7 7 0 1 0 0 14 7 7 0 0 0 0-14z" />
    </group>
</vector>
