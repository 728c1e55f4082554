<resources>
    <color name="page">#ffffff</color>
    <color name="accent">#087c0d</color>
    <color name="brand">#08820e</color>
</resources>
