<resources>
    <string name="app_name">Мензула</string>
</resources>
