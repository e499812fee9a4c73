<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/roboto_400regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/roboto_500medium" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/roboto_700bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/roboto_900black" app:fontStyle="normal" app:fontWeight="900" />
</font-family>
