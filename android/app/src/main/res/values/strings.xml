<resources>
    <string name="app_name">Handspan</string>
</resources>
