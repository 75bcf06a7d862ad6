<resources>
    <color name="accent">#6CCBDC</color>
</resources>
