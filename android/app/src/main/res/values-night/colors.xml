<resources>
    <color name="background">#111118</color>
    <color name="primary">#FFD700</color>
</resources>
