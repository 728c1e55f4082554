<resources>
    <string name="app_name">Odowatt</string>
</resources>
