<resources>
    <color name="background">#FAF9F5</color>
    <color name="primary">#1A1A2E</color>
    <color name="ic_launcher_background">#1A1A2E</color>
</resources>
