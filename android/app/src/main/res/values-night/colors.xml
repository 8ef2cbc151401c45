<resources>
    <color name="accent">#93B8FD</color>
    <color name="window_background">#0F172A</color>
</resources>
