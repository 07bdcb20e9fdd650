import { Skia } from '@shopify/react-native-skia';

// The leaf lies flat up to the fold, wraps half a cylinder, and runs back above the book. A ray
// from the camera therefore meets it at most twice: its back face above, and its front face below.
// Coordinates are in book space, and distances to an outline are negative inside it.
const CURL_SOURCE = `
uniform shader frontFace;
uniform shader backFace;
uniform float2 pageSize;
uniform float3 camera;
uniform float2 foldNormal;
uniform float foldOffset;
uniform float radius;
uniform float lift;
uniform float pixelSize;

const float PI = 3.14159265;

float2 traceRay(float2 point, float height) {
  return mix(point, camera.xy, height / camera.z);
}

float getFoldDistance(float2 point) {
  return dot(point, foldNormal) - foldOffset;
}

// Returns the point of the flat leaf that the ray meets arcLength past the fold.
float2 unrollPoint(float2 point, float arcLength) {
  float2 hit = traceRay(point, radius * (1.0 - cos(clamp(arcLength / radius, 0.0, PI))));
  return hit + foldNormal * (arcLength - getFoldDistance(hit));
}

float getEdgeDistance(float2 point) {
  float2 excess = abs(point - 0.5 * pageSize) - 0.5 * pageSize;
  return length(max(excess, 0.0)) + min(max(excess.x, excess.y), 0.0);
}

float getCoverage(float outlineDistance, float width) {
  return saturate(0.5 - outlineDistance / width);
}

float getPenumbra(float outlineDistance, float width) {
  float remainder = 1.0 - smoothstep(-0.5 * width, width, outlineDistance);
  return remainder * remainder;
}

float4 blendOver(float4 destination, float3 source, float alpha) {
  return mix(destination, float4(source, 1.0), alpha);
}

// tilt is 0 on the crest, positive down to the silhouette and negative along the flap.
float3 lightBackFace(float3 color, float tilt) {
  float diffuse = 1.0 - 0.42 * (1.0 - cos(max(tilt, 0.0))) - 0.11 * smoothstep(0.0, 2.6, -tilt);
  float highlight = 0.18 * exp(-6.0 * (tilt - 0.2) * (tilt - 0.2));
  return mix(color * diffuse, float3(1.0), highlight);
}

half4 main(float2 point) {
  float bottomDistance = getFoldDistance(point);
  float topDistance = getFoldDistance(traceRay(point, 2.0 * radius));
  float rayAngle = atan(getFoldDistance(camera.xy) - bottomDistance, camera.z);
  float axisDistance = getFoldDistance(traceRay(point, radius)) * cos(rayAngle);
  float hitAngle = asin(clamp(axisDistance / radius, -1.0, 1.0));
  float silhouetteDistance = axisDistance - radius;
  float silhouette = getCoverage(silhouetteDistance, pixelSize);

  float frontArc = bottomDistance < 0.0 ? bottomDistance : radius * (hitAngle - rayAngle);
  float backArc = PI * radius - (topDistance < 0.0 ? topDistance : radius * (hitAngle + rayAngle));
  float2 frontPoint = unrollPoint(point, frontArc);
  float2 backPoint = unrollPoint(point, backArc);
  float frontEdge = getEdgeDistance(frontPoint);
  float backEdge = getEdgeDistance(backPoint);
  // Near the silhouette, one pixel spans more paper.
  float edgeWidth = pixelSize / sqrt(max(cos(max(hitAngle, 0.0)), 0.1));
  // A leaf that has barely left the book looks as it does at rest.
  float shading = smoothstep(0.0, 0.16, lift);

  float rollShadow = getPenumbra(silhouetteDistance, 0.03 + 3.0 * radius)
    * getPenumbra(frontEdge - 0.5 * radius, 0.01 + radius)
    * smoothstep(-radius, 0.5 * radius, bottomDistance)
    * getCoverage(getEdgeDistance(point), pixelSize);
  float4 color = float4(0.0, 0.0, 0.0, 0.75 * shading * rollShadow);

  float frontRise = saturate(frontArc / (0.5 * PI * radius));
  float3 front = float3(frontFace.eval(frontPoint).rgb) * (1.0 - 0.3 * shading * frontRise * frontRise);
  color = blendOver(color, front, silhouette * getCoverage(frontEdge, edgeWidth));

  float flapShadow = getPenumbra(backEdge, 0.015 + 1.3 * radius)
    * (1.0 - smoothstep(-0.4 * radius, 0.0, silhouetteDistance));
  color = blendOver(color, float3(0.0), 0.55 * shading * flapShadow);

  float3 back = float3(backFace.eval(backPoint).rgb);
  back = mix(back, lightBackFace(back, PI - backArc / radius), shading);
  return half4(blendOver(color, back, silhouette * getCoverage(backEdge, edgeWidth)));
}`;

let curlEffect;

/** Compiles the shader on first use. */
export function getCurlEffect() {
  curlEffect ??= Skia.RuntimeEffect.Make(CURL_SOURCE);
  return curlEffect;
}
