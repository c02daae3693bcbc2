{% load translations guest_site %}
<aside class="player" aria-label="{% text 'music.title' %}"{% if section.autoplay %} data-autoplay{% endif %}>
  <details class="player-list">
    <summary class="player-button" aria-label="{% text 'music.playlist' %}">{% icon "music" %}</summary>
    <div class="card player-panel">
      <h2 class="eyebrow">{% text "music.title" %}</h2>
      <div class="player-seek muted" hidden>
        <span data-elapsed>0:00</span>
        <input type="range" max="0" value="0" aria-label="{% text 'music.position' %}" disabled>
        <span data-duration>0:00</span>
      </div>
      <ol class="player-tracks">
        {% for track in section.items %}
        <li>
          <a class="player-track" href="{{ track.audio_url|default:track.stream_url }}" target="_blank" rel="noopener noreferrer"{% if track.audio_url %} data-audio{% endif %}>
            {% if track.audio_url %}{% icon "music" %}{% else %}{% icon "forward" %}{% endif %}
            <span><b>{{ track.title }}</b><span class="muted">{{ track.artist }}{% if not track.audio_url %}{% if track.artist %} · {% endif %}{% text "music.opensOutside" %}{% endif %}</span></span>
          </a>
        </li>
        {% endfor %}
      </ol>
    </div>
  </details>
  <button class="player-button primary" data-play aria-label="{% text 'music.play' %}" hidden>{% icon "play" %}</button>
  <button class="player-button primary" data-pause aria-label="{% text 'music.pause' %}" hidden>{% icon "pause" %}</button>
  <audio preload="none"></audio>
</aside>
