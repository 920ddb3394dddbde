<resources>
    <string name="app_name">Kosong</string>
</resources>
