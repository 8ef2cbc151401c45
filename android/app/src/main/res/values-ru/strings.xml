<resources>
    <string name="app_name">Калитка</string>
</resources>
