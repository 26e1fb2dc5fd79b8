<resources>
    <color name="page_background">#0B0D12</color>
    <color name="accent">#8B6CFF</color>
</resources>
