<resources>
    <string name="app_name">Longsheet</string>
</resources>
