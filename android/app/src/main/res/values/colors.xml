<resources>
    <color name="accent">#1E40AF</color>
    <color name="bootsplash_background">#1E40AF</color>
    <color name="ic_launcher_background">#1E40AF</color>
    <color name="window_background">#F1F5F9</color>
</resources>
