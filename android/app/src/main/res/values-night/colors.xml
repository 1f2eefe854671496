<resources>
    <color name="primary">#7DB4FC</color>
    <color name="background">#0F172A</color>
</resources>
