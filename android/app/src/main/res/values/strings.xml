<resources>
    <string name="app_name">Kalitka</string>
</resources>
