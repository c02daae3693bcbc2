<hr class="divider">
