<resources>
    <string name="app_name">Gareichi</string>
</resources>
