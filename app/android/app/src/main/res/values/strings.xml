<resources>
    <string name="app_name">ガレイチ</string>
</resources>
