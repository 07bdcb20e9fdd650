{% from "icons.html" import render_icon, render_icon_button %}
<nav class="toolbar" aria-label="Reading controls">
  <div class="paging">
    {{ render_icon_button("back", "Previous page", {"id": "previous"}) }}
    <div class="scrubber">
      <input id="scrubber" type="range" min="0" value="0" aria-label="Go to page">
      <div id="scrubber-preview" class="scrubber-preview" aria-hidden="true" hidden><div></div><span dir="ltr"></span></div>
    </div>
    {{ render_icon_button("forward", "Next page", {"id": "next"}) }}
  </div>
  <p id="position" class="position" role="status" aria-label="Current page"></p>
  <div class="tools">
    {{ render_icon_button("grid", "All pages", {"id": "show-pages", "aria-haspopup": "dialog"}) }}
    {{ render_icon_button("search", "Search", {"id": "show-search", "aria-haspopup": "dialog"}) }}
    {{ render_icon_button("remove", "Zoom out", {"id": "zoom-out", "aria-disabled": "true"}) }}
    {{ render_icon_button("add", "Zoom in", {"id": "zoom-in"}) }}
    {{ render_icon_button("expand", "Full screen", {"id": "full-screen", "aria-pressed": "false"}) }}
    {% if is_embedded %}
    <a class="icon-button" href="{{ web_link }}" target="_blank" aria-label="Open in a new tab" title="Open in a new tab">{{ render_icon("open") }}</a>
    {% endif %}
  </div>
</nav>
