<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Notifee declares this permission, but the release entry point has no PushGateway. -->
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" tools:node="remove" />
</manifest>
