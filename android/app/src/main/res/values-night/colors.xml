<resources>
    <color name="background">#111827</color>
    <color name="primary">#3B82F6</color>
</resources>
