<resources>
    <color name="background">#F9FAFB</color>
    <color name="brand">#2563EB</color>
    <color name="primary">#2563EB</color>
</resources>
