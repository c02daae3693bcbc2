<div class="layout-divider"></div>
