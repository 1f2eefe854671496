<resources>
    <color name="brand">#1E40AF</color>
    <color name="primary">#1E40AF</color>
    <color name="background">#F1F5F9</color>
</resources>
