<resources>
    <color name="window_background">#070D22</color>
</resources>
