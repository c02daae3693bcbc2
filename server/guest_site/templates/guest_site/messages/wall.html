<ul class="message-wall">
  {% for message in wall_messages %}
  <li><figure class="card message">
    <blockquote>{{ message.body|linebreaksbr }}</blockquote>
    <figcaption class="eyebrow">{{ message.author }}</figcaption>
  </figure></li>
  {% endfor %}
</ul>
