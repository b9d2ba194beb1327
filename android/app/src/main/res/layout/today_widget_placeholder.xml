<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:contentDescription="@string/app_name"
    android:scaleType="center"
    android:src="@drawable/ic_launcher_foreground" />
