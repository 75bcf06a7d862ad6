<resources>
    <color name="brand">#0A4F5E</color>
    <color name="accent">#0A6273</color>
</resources>
