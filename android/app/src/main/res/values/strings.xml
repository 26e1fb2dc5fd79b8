<resources>
    <string name="app_name">Mensula</string>
</resources>
