<div class="rich-text story narrow">{{ section.html|safe }}</div>
