/** One triangle that covers the viewport. */
export const VERTEX_SHADER = `#version 300 es
void main() {
  gl_Position = vec4(gl_VertexID == 1 ? 3.0 : -1.0, gl_VertexID == 2 ? 3.0 : -1.0, 0.0, 1.0);
}`;

/**
 * Casts a ray from the camera through each pixel. The leaf lies flat up to the fold, wraps half a
 * cylinder and continues flat above the book, so a ray meets it at most twice: on the back face
 * above, and on the front face below. Lengths are in page widths, from the top of the spine.
 */
export const FRAGMENT_SHADER = `#version 300 es
precision highp float;

const float PI = 3.14159265;

uniform sampler2D frontFace;
uniform sampler2D backFace;
uniform vec2 origin;
uniform vec2 pixelSize;
uniform vec2 pageSize;
uniform vec3 camera;
uniform vec2 normal;
uniform float offset;
uniform float radius;
uniform float lift;
uniform float opacity;

out vec4 color;

vec2 getRayPoint(vec2 point, float height) {
  return mix(point, camera.xy, height / camera.z);
}

float getFoldDistance(vec2 point) {
  return dot(point, normal) - offset;
}

// Returns the point of the flat leaf that the ray meets at arcLength past the fold.
vec2 unrollPoint(vec2 point, float arcLength) {
  float height = radius * (1.0 - cos(clamp(arcLength / radius, 0.0, PI)));
  vec2 hit = getRayPoint(point, height);
  return hit + normal * (arcLength - getFoldDistance(hit));
}

// Signed: negative inside the page.
float getEdgeDistance(vec2 point) {
  vec2 excess = abs(point - pageSize / 2.0) - pageSize / 2.0;
  return length(max(excess, 0.0)) + min(max(excess.x, excess.y), 0.0);
}

float getCoverage(float signedDistance) {
  return clamp(0.5 - signedDistance / max(fwidth(signedDistance), 1e-6), 0.0, 1.0);
}

float getFalloff(float signedDistance, float width) {
  float remainder = 1.0 - smoothstep(-0.5 * width, width, signedDistance);
  return remainder * remainder;
}

vec4 blendOver(vec4 destination, vec3 source, float alpha) {
  return mix(destination, vec4(source, 1.0), alpha);
}

void main() {
  vec2 point = (gl_FragCoord.xy - origin) * pixelSize;
  float bottomDistance = getFoldDistance(point);
  float topDistance = getFoldDistance(getRayPoint(point, 2.0 * radius));
  float rayAngle = atan(getFoldDistance(camera.xy) - bottomDistance, camera.z);
  float axisDistance = getFoldDistance(getRayPoint(point, radius)) * cos(rayAngle);
  float hitAngle = asin(clamp(axisDistance / radius, -1.0, 1.0));
  float silhouetteDistance = axisDistance - radius;
  float silhouette = getCoverage(silhouetteDistance);

  float frontArc = bottomDistance < 0.0 ? bottomDistance : radius * (hitAngle - rayAngle);
  float backArc = PI * radius - (topDistance < 0.0 ? topDistance : radius * (hitAngle + rayAngle));
  vec2 frontPoint = unrollPoint(point, frontArc);
  vec2 backPoint = unrollPoint(point, backArc);
  float frontEdge = getEdgeDistance(frontPoint);
  float backEdge = getEdgeDistance(backPoint);
  float shading = smoothstep(0.0, 0.16, lift);

  // The shadow of the cylinder on the page that it uncovers.
  float castShadow = getFalloff(silhouetteDistance, 0.03 + 3.2 * radius)
    * getFalloff(frontEdge - 0.3 * radius, 0.01 + radius)
    * smoothstep(-radius, 0.5 * radius, bottomDistance)
    * getCoverage(getEdgeDistance(point));
  color = vec4(0.0, 0.0, 0.0, 0.72 * shading * castShadow);

  float frontSlope = clamp(frontArc / radius / (PI / 2.0), 0.0, 1.0);
  vec3 front = texture(frontFace, frontPoint / pageSize, -0.5).rgb;
  front *= 1.0 - 0.34 * shading * frontSlope * frontSlope;
  // Half a pixel of overlap hides the edge of the page below.
  color = blendOver(color, front, silhouette * getCoverage(frontEdge - 0.5 * abs(pixelSize.x)));

  // The shadow of the raised flap on everything below it.
  float flapShadow = getFalloff(backEdge, 0.015 + 1.3 * radius)
    * (1.0 - smoothstep(-0.4 * radius, 0.0, silhouetteDistance));
  color = blendOver(color, vec3(0.0), 0.55 * shading * flapShadow);

  // The tilt is 0 on the crest, positive toward the silhouette and negative along the flap.
  float tilt = PI - backArc / radius;
  float diffuse = 0.6 + 0.4 * cos(max(tilt, 0.0)) - 0.1 * lift * smoothstep(0.0, 4.0, -tilt);
  float highlight = 0.16 * exp(-7.0 * (tilt - 0.2) * (tilt - 0.2));
  vec3 back = texture(backFace, backPoint / pageSize, -0.5).rgb;
  back = mix(back, mix(back * diffuse, vec3(1.0), highlight), shading);
  color = blendOver(color, back, silhouette * getCoverage(backEdge));

  color *= opacity;
}`;
