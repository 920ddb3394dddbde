<resources>
    <color name="brand_navy">#002682</color>
    <color name="window_background">#F4F6FD</color>
</resources>
