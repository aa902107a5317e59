<resources>
    <color name="bootsplash_background">#1a2151</color>
    <color name="launcher_background">#94c23c</color>
</resources>
